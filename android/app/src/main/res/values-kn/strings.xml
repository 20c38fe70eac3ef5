<resources>
    <string name="app_name">ಖಿಡ್ಕಿ</string>
</resources>
