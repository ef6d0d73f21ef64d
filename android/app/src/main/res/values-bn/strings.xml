<resources>
  <string name="sehri_channel_name">সেহরির অ্যালার্ম</string>
</resources>
