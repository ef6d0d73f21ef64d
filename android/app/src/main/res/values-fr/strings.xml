<resources>
  <string name="sehri_channel_name">Alarme du sahur</string>
</resources>
