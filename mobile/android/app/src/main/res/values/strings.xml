<resources>
    <string name="app_name">Horse Trainer</string>
</resources>
