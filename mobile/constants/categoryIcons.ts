import type { CategoryId } from '@tandian/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Fuel from 'lucide-react-native/icons/fuel';
import Gem from 'lucide-react-native/icons/gem';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import Hospital from 'lucide-react-native/icons/hospital';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Martini from 'lucide-react-native/icons/martini';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wrench from 'lucide-react-native/icons/wrench';

export const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
  food: Utensils,
  cafe: Coffee,
  bar: Martini,
  hotel: BedDouble,
  travel: Landmark,
  film: Clapperboard,
  hair: Scissors,
  nails: Hand,
  beauty: Sparkles,
  cosmetics: Palette,
  karaoke: MicVocal,
  spa: Flower2,
  fitness: Dumbbell,
  swimming: WavesLadder,
  shopping: ShoppingBag,
  pets: PawPrint,
  wedding: Gem,
  family: Baby,
  home_decoration: Sofa,
  home_services: Wrench,
  cleaning: WashingMachine,
  education: GraduationCap,
  escape_room: KeyRound,
  hospital: Hospital,
  pharmacy: Pill,
  petrol_station: Fuel,
  car_park: SquareParking,
};
