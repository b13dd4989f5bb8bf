<resources>
    <string name="app_name">Renewkey</string>
</resources>
