import {StyleSheet} from 'react-native';
import {Artwork} from '../../components/Artwork.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {joinDetails} from '../../utils/formatText.js';
import {getDisplayHost} from '../../utils/urls.js';
import {getPageTitle} from './pageLabels.js';

/**
 * A bookmark, a history entry or a suggestion.
 *
 * @param {object} props Other props go to `ListRow`.
 * @param {{url: string, title: string}} props.page
 * @param {string} [props.detail] Shown before the host.
 */
export function PageRow({page, detail, ...props}) {
  const title = getPageTitle(page);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(detail, getDisplayHost(page.url))}
      leading={<Artwork title={title} style={styles.tile} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({tile: {width: 42, height: 42}});
