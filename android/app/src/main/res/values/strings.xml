<resources>
  <string name="app_name">Beamlet</string>
</resources>
