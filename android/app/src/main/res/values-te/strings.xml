<resources>
    <string name="app_name">ఖిడ్కీ</string>
</resources>
