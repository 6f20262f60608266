export { Preview as WithServices } from './preview/Preview.web.jsx';
