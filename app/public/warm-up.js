// The first DateTimeFormat loads the browser's locale and time zone data, which takes about 35 ms on a desktop. Here it
// does so while the main thread is idle, waiting for the app's script.
new Intl.DateTimeFormat('en-US', { timeZone: 'Australia/Sydney' }).format();
