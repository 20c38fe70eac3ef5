<resources>
    <string name="app_name">ખિડકી</string>
</resources>
