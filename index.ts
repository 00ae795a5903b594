// The router goes last: its routes need the themes, and the exit guard must listen before it does.
import "./src/styles/register-themes";
import "./src/platform/page-exit";
import "./src/platform/start";
