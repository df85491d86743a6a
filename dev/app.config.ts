import appJson from '../frontend/app.json';

export default appJson.expo;
