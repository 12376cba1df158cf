import { createExpoGoServices } from './app/expo-go-services';
import { registerApp } from './app/register-app';

registerApp(createExpoGoServices());
