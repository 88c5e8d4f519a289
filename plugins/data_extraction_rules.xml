<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <!-- The "database" domain holds AsyncStorage. expo-sqlite and the file store are in the "file" domain. -->
    <exclude domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
