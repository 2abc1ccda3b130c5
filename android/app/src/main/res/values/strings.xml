<resources>
    <string name="channel_recording">Ride in progress</string>
    <string name="channel_alerts">Alerts during a ride</string>
    <string name="channel_reminders">Reminders</string>
</resources>
