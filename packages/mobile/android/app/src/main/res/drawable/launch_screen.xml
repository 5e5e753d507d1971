<!-- Shown until the first React view draws. Android 12 and later show the adaptive icon first. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item
        android:width="88dp"
        android:height="88dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
