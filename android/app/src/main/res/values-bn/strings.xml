<resources>
    <string name="app_name">খিড়কি</string>
</resources>
