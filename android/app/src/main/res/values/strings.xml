<resources>
    <string name="app_name">Khidki</string>
</resources>
