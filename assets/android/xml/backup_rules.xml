<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 have no `requireFlags`, so photos are left out of every backup. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
</full-backup-content>
