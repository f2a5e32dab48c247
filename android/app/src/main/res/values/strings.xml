<resources>
    <string name="app_name">Chorong</string>
</resources>
