import { forStaff, type Feature } from '../../app/feature';
import { CreateLinkPage } from './pages/CreateLinkPage';
import { LinkDetailPage } from './pages/LinkDetailPage';
import { LinksPage } from './pages/LinksPage';

declare global {
    interface ScreenParams {
        CreateLink: { fileId: string };
        LinkDetail: { linkId: string };
    }
}

export const linksFeature: Feature = {
    tabs: [
        {
            name: 'Links',
            title: 'Links',
            icon: 'link-variant',
            path: 'my-links',
            component: LinksPage,
            allowed: forStaff,
        },
    ],
    screens: [
        {
            name: 'CreateLink',
            title: 'Create Link',
            path: 'files/:fileId/link',
            component: CreateLinkPage,
            allowed: forStaff,
        },
        {
            name: 'LinkDetail',
            title: 'Link Detail',
            path: 'my-links/:linkId',
            component: LinkDetailPage,
            allowed: forStaff,
        },
    ],
};
