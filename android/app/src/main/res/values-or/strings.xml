<resources>
    <string name="app_name">ଖିଡ଼କି</string>
</resources>
