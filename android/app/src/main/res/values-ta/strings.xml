<resources>
    <string name="app_name">கிட்கி</string>
</resources>
