<resources>
  <string name="sehri_channel_name">Alarm sahur</string>
</resources>
