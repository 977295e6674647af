import { PythonRunnerHost } from '@/components/python/PythonRunnerHost';
import { createWebViewPythonRunner } from '@/src/python/webViewPythonRunner';
import type { Services } from '@/src/services/services';

/** Returns the services that run real Python inside `WebView`. */
export function createPythonServices(
  WebView: Services['WebView'],
): Pick<Services, 'pythonRunner' | 'PythonHost' | 'WebView'> {
  const pythonRunner = createWebViewPythonRunner();
  return {
    pythonRunner,
    PythonHost: () => <PythonRunnerHost runner={pythonRunner} WebView={WebView} />,
    WebView,
  };
}
