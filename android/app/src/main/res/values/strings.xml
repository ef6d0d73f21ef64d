<resources>
  <string name="app_name">Ramadan Prayer Time</string>
  <string name="sehri_channel_name">Sehri alarm</string>
</resources>
