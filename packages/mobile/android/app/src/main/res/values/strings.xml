<resources>
    <string name="app_name">Waybell</string>
</resources>
