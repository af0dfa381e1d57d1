import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupRoutes } from './routes/backup';
import type { DocumentRoutes } from './routes/documents';
import type { EditorRoutes } from './routes/editor';
import type { ExportRoutes } from './routes/export';
import type { PeopleRoutes } from './routes/people';
import type { SyncRoutes } from './routes/sync';

export type TabRoutes = {
    Radar: undefined;
    Documents: undefined;
    People: undefined;
    Settings: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    DefaultReminders: undefined;
} & BackupRoutes &
    DocumentRoutes &
    EditorRoutes &
    ExportRoutes &
    PeopleRoutes &
    SyncRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
    BottomTabScreenProps<TabRoutes, Name>,
    StackScreenProps<'Tabs'>
>;
