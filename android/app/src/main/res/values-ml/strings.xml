<resources>
    <string name="app_name">ഖിഡ്കി</string>
</resources>
