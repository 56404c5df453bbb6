// Lets Node run the app's modules, compiled as they are for the phone.
require('@babel/register');
