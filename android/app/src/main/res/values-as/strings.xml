<resources>
    <string name="app_name">খিড়কী</string>
</resources>
