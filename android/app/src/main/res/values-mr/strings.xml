<resources>
    <string name="app_name">खिडकी</string>
</resources>
