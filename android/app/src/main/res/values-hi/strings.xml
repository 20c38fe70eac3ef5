<resources>
    <string name="app_name">खिड़की</string>
</resources>
