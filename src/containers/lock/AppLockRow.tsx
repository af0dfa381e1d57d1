import { SwitchRow } from '../../components/molecules/SettingRow';
import { lockEnabledSetting } from '../../storage/settings/lockSettings';
import { useSetting } from '../../store/settings';
import { useLockSwitch } from './useLockSwitch';

export function AppLockRow() {
    const isLockEnabled = useSetting(lockEnabledSetting);
    const { icon, summary, switchLock, dialog } = useLockSwitch();

    return (
        <>
            <SwitchRow
                icon={icon}
                title="App lock"
                subtitle={summary}
                isOn={isLockEnabled}
                onChange={(isOn) => void switchLock(isOn)}
            />
            {dialog}
        </>
    );
}
