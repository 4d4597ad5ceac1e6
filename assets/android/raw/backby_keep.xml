<?xml version="1.0" encoding="utf-8"?>
<!--
  Notifee looks the icon up by name, so the resource shrinker finds no reference to it.
  React Native generates raw/keep.xml, so this file needs a different name.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
