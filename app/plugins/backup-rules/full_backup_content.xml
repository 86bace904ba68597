<?xml version="1.0" encoding="utf-8"?>
<!-- The same as data_extraction_rules.xml, for Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
