<resources>
  <string name="sehri_channel_name">سحری کا الارم</string>
</resources>
