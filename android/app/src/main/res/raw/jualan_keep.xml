<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to these by name, so resource shrinking cannot see that they are used. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
