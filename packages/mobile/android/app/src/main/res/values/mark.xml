<resources>
    <!-- The bell of assets/mark.svg, in a 64 by 64 viewport. -->
    <string name="mark_path" translatable="false">M32 11a3 3 0 0 1 3 3v.4c6.1 1.4 10.5 6.7 10.5 13.1v6.3l3.4 6.1c1 1.8-.3 4.1-2.4 4.1h-29c-2.1 0-3.4-2.3-2.4-4.1l3.4-6.1v-6.3c0-6.4 4.4-11.7 10.5-13.1V14a3 3 0 0 1 3-3Zm0 11-6.5 15.5 6.5-3.3 6.5 3.3Z M26.5 47h11a5.5 5.5 0 0 1-11 0Z</string>
</resources>
