<resources>
    <string name="app_name">Waywell</string>
</resources>
