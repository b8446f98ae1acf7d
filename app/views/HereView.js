import NoWall from '../components/here/NoWall';
import Wall from '../components/wall/Wall';
import { useHere } from '../stores/here';

export default function HereView() {
  const venueId = useHere((here) => here.venue?.id);
  return venueId ? <Wall key={venueId} /> : <NoWall />;
}
