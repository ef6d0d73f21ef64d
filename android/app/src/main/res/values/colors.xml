<resources>
  <color name="night">#43173B</color>
  <color name="ground">#F8F3F6</color>
  <color name="accent">#7D2260</color>
</resources>
