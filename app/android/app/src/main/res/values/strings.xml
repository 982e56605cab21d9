<resources>
    <string name="app_name">CCA Capture</string>
</resources>
