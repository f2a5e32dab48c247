<resources>
    <string name="app_name">초롱</string>
</resources>
