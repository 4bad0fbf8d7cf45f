import { Admin } from 'react-admin';
import { createRoot } from 'react-dom/client';

createRoot(document.getElementById('root')!).render(<Admin disableTelemetry />);
