// Each icon is imported on its own, because the package's index adds 2.6 MB to the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Database from 'lucide-react-native/icons/database';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileDown from 'lucide-react-native/icons/file-down';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Languages from 'lucide-react-native/icons/languages';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Menu from 'lucide-react-native/icons/menu';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Rows3 from 'lucide-react-native/icons/rows-3';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Square from 'lucide-react-native/icons/square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  agenda: CalendarDays,
  allDay: Sun,
  archive: Archive,
  assistant: Sparkles,
  back: ArrowLeft,
  backup: HardDriveDownload,
  calendar: Calendar,
  calendarLinked: CalendarCheck,
  cameraOff: CameraOff,
  check: Check,
  checklist: ListChecks,
  clearFilter: FunnelX,
  clock: Clock,
  clone: CopyPlus,
  close: X,
  cloud: Cloud,
  cloudOff: CloudOff,
  color: Palette,
  compose: SquarePen,
  copy: Copy,
  database: Database,
  deleteChecked: ListX,
  dictate: Mic,
  down: ArrowDown,
  duration: Hourglass,
  edit: Pencil,
  expand: ChevronDown,
  export: FileOutput,
  face: ScanFace,
  fingerprint: FingerprintPattern,
  float: PictureInPicture2,
  grammar: SpellCheck,
  grid: LayoutGrid,
  grip: GripVertical,
  hideKeyboard: KeyboardOff,
  history: History,
  image: Image,
  info: Info,
  key: KeyRound,
  label: Tag,
  language: Languages,
  link: Link,
  list: Rows3,
  lock: Lock,
  menu: Menu,
  minus: Minus,
  more: EllipsisVertical,
  moveDown: ArrowDownToLine,
  next: ChevronRight,
  note: StickyNote,
  open: ExternalLink,
  pdf: FileDown,
  pin: Pin,
  plus: Plus,
  previous: ChevronLeft,
  print: Printer,
  redo: Redo2,
  reminder: Bell,
  repeat: Repeat,
  restore: RotateCcw,
  scan: ScanQrCode,
  search: Search,
  settings: Settings,
  share: Share2,
  shorten: Scissors,
  signIn: LogIn,
  signOut: LogOut,
  signUp: UserPlus,
  sort: ArrowUpDown,
  sync: RefreshCw,
  text: FileText,
  trash: Trash2,
  unarchive: ArchiveRestore,
  uncheck: Square,
  undo: Undo2,
  unlink: Unlink,
  unlocked: LockOpen,
  up: ArrowUp,
  warning: TriangleAlert,
  widget: LayoutDashboard,
};

export type IconName = keyof typeof ICONS;
