<resources>
    <string name="start">Start</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="end">End</string>
    <string name="start_program">Start program</string>
    <string name="continue_program">Lap changed – continue</string>
    <string name="paused">Paused</string>
    <string name="open_phone_app">Open Hovtakt on your phone</string>
    <string name="ride_ended">Your ride is waiting to be saved on your phone</string>
    <string name="distance_km" translatable="false">%1$.2f km</string>
</resources>
