// Themes must be registered before any route creates a style sheet.
import "./src/styles/register-themes";
import "expo-router/entry";
