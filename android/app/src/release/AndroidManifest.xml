<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Holds even if a library's manifest asks for it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
