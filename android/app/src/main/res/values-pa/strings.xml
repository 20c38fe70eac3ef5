<resources>
    <string name="app_name">ਖਿੜਕੀ</string>
</resources>
