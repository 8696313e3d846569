<!doctype html>
<title>Returning to Ataba</title>
