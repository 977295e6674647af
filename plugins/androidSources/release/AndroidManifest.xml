<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- blockedPermissions would also remove it from debug builds, which need it to reach Metro. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
