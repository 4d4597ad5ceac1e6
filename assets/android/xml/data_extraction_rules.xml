<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. RKStorage is AsyncStorage's database. Cloud backup stops entirely above
  25 MB, about 85 photos, so photos are included only in a device transfer.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
