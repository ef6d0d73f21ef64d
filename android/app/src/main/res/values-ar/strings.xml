<resources>
  <string name="sehri_channel_name">منبّه السحور</string>
</resources>
