<resources>
  <string name="sehri_channel_name">Sahur alarmı</string>
</resources>
