import { Redirect } from 'expo-router';
import { useAllowedRoute } from '../hooks/session';

export default function AllowedRouteRedirect() {
    return <Redirect href={`/${useAllowedRoute()}`} />;
}
