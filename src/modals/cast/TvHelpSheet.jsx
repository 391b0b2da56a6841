import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';

const HELP_TOPICS = [
  {
    icon: 'wifi-outline',
    title: 'Use the same Wi-Fi',
    subtitle:
      'Guest and hotel networks keep devices apart. Join the main network on both the phone and the TV.',
  },
  {
    icon: 'shield-outline',
    title: 'Turn off your VPN',
    subtitle: 'A VPN hides your home network from the phone.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On iPhone, allow Local Network',
    subtitle: "Open the phone's Settings, then Beamlet, and turn it on.",
  },
  {
    icon: 'tv-outline',
    title: 'Check your TV',
    subtitle:
      'Chromecast, Google TV and smart TVs with DLNA work. Roku and Fire TV are not supported.',
  },
];

export function TvHelpSheet() {
  return (
    <Sheet title="Can't see your TV?">
      {HELP_TOPICS.map(topic => (
        <ListRow key={topic.title} lineCount={0} {...topic} />
      ))}
    </Sheet>
  );
}
