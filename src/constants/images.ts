import logo from '../../assets/images/logo.png';
import actor from '../../assets/images/portrait-actor.webp';
import actress from '../../assets/images/portrait-actress.webp';
import chef from '../../assets/images/portrait-chef.webp';
import comedian from '../../assets/images/portrait-comedian.webp';
import cricketer from '../../assets/images/portrait-cricketer.webp';
import dj from '../../assets/images/portrait-dj.webp';
import footballer from '../../assets/images/portrait-footballer.webp';
import guitarist from '../../assets/images/portrait-guitarist.webp';
import singer from '../../assets/images/portrait-singer.webp';

export const images = {
  logo,
  actor,
  actress,
  chef,
  comedian,
  cricketer,
  dj,
  footballer,
  guitarist,
  singer,
};
