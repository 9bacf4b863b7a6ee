<resources>
    <!-- The window draws nothing and has no transition: the capture root draws and animates the scrim and the sheet. -->
    <style name="CaptureTheme" parent="AppTheme">
        <item name="android:windowIsTranslucent">true</item>
        <item name="android:windowBackground">@android:color/transparent</item>
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDisablePreview">true</item>
    </style>
</resources>
