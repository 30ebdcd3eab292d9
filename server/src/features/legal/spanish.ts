import type { LegalTexts } from './schemas.js';

export const SPANISH_TEXTS: LegalTexts = {
  contactPrompt: '¿Tienes preguntas? Escribe a',
  pages: {
    rules: {
      title: 'Normas de la comunidad',
      introduction:
        'Footlight funciona cuando estrellas y fans se sienten a salvo. Estas normas cubren todo lo que publicas, envías, vendes o dices en una llamada.',
      sections: {
        '1. Sé amable':
          'Discrepa cuanto quieras, pero no insultes, humilles ni acoses a nadie. No se permiten los ataques por raza, religión, género, sexualidad, discapacidad u origen.',
        '2. Sin desnudos ni contenido sexual':
          'Tampoco en publicaciones de pago ni en llamadas. No pidas imágenes ni favores sexuales, ni hagas comentarios sexuales sobre nadie.',
        '3. Sin violencia, amenazas ni autolesiones':
          'No amenaces, no desees el mal, no compartas violencia explícita ni animes a nadie a hacerse daño. Si eres tú quien lo pasa mal, decirlo nunca va contra las normas.',
        '4. Protege a los menores':
          'No permitimos nada que sexualice o ponga en peligro a un menor de 18 años. No le pidas secretos, fotos ni un encuentro privado.',
        '5. Respeta la privacidad':
          'No compartas la dirección, el teléfono ni el correo de nadie, tampoco los tuyos. No lleves a fans ni a estrellas a otras aplicaciones, y no grabes las llamadas.',
        '6. Sin estafas ni spam':
          'Nada de premios falsos, peticiones de dinero o de códigos, enlaces disfrazados ni mensajes repetidos. Paga solo a través de Footlight.',
        '7. Sé tú mismo':
          'No te hagas pasar por una estrella, su equipo, nuestro personal u otro fan.',
        '8. Cumple la ley y nuestras condiciones':
          'Publica solo lo que tengas derecho a compartir. No subas contenido que hayamos retirado ni envíes denuncias falsas.',
        'Si se incumple una norma':
          'Te decimos qué retiramos, por qué norma y si intervino un sistema automático. Las infracciones repetidas llevan de una advertencia a un silencio, una suspensión y una expulsión, y las graves pueden saltarse pasos. Una infracción caduca a los 90 días. Puedes apelar cada decisión una vez, desde Estado de la cuenta.',
      },
    },
    terms: {
      title: 'Condiciones de uso',
      introduction:
        'Estas condiciones son el acuerdo entre tú y Footlight. Al crear una cuenta las aceptas, junto con las normas de la comunidad.',
      sections: {
        'Quién puede unirse':
          'Debes tener al menos 13 años. Necesitas 18 para ser estrella, reservar una llamada o un encuentro, pujar, enviar un recuerdo o participar en una audición. Tu cuenta es solo tuya: nunca compartas un código de acceso.',
        'Tu contenido':
          'Conservas los derechos de lo que publicas. Nos permites guardarlo, comprobarlo, redimensionarlo y mostrarlo para que Footlight funcione. Los archivos se revisan antes de que otros los vean. No toleramos el contenido ni a los usuarios abusivos.',
        Compras:
          'Ves el precio y las condiciones de reembolso antes de pagar. Los artículos digitales se venden en tu tienda de aplicaciones, y los productos y encuentros presenciales con tarjeta. Las publicaciones de pago, las clases y los saludos son para tu uso personal, no para revenderlos.',
        'Cancelaciones y reembolsos':
          'Cancela una llamada, una clase o un encuentro con 24 horas de antelación para obtener un reembolso. También lo recibes si cancela la estrella o nuestro personal, si la estrella falta a tu llamada o si un saludo se rechaza o llega tarde. Los pagos con tarjeta y Google Play se devuelven. Una compra del App Store se reembolsa como un crédito del mismo precio que no caduca. Conservas tus derechos legales como consumidor.',
        'Subastas y pronósticos':
          'Una puja es un compromiso de compra. Quien gana tiene 24 horas para pagar; después, el artículo pasa al siguiente postor. Los pronósticos son gratis, y sus puntos no se compran, se gastan ni se cobran.',
        'Para las estrellas':
          'Debes ser quien dices ser y entregar lo que vendes. Tus ingresos son el precio menos los gastos de pago y nuestra comisión, y un reembolso los anula.',
        'Cerrar tu cuenta':
          'Puedes eliminar tus datos cuando quieras desde Perfil. Podemos limitar, suspender o cerrar una cuenta que incumpla estas condiciones. Te diremos por qué y podrás apelar.',
        'Nuestra responsabilidad':
          'Trabajamos para que Footlight esté disponible y sea seguro, pero no podemos prometer que nunca se interrumpa. Estrellas y fans responden de lo que dicen y venden. Nada de esto limita una responsabilidad que la ley no permita limitar.',
      },
    },
    privacy: {
      title: 'Política de privacidad',
      introduction: 'Recogemos lo que Footlight necesita para funcionar, y no lo vendemos.',
      sections: {
        'Qué recogemos':
          'Tu correo o teléfono, nombre visible, fecha de nacimiento, idioma y dispositivos con sesión iniciada. Lo que publicas, envías, sigues, compras y denuncias. Las direcciones de entrega que escribes. Una prueba de identidad, si solicitas ser estrella. Nunca pedimos tu ubicación, y los números de tarjeta no nos llegan.',
        'Para qué lo usamos':
          'Para iniciar tu sesión, entregar lo que compras, pagar a las estrellas, aplicar los límites de edad, proteger a las personas y cumplir la ley.',
        'Quién lo ve':
          'Los demás ven tu nombre, tu foto y lo que publicas. Las estrellas nunca ven tus datos de contacto ni tu dirección, ni los fans los de una estrella. Nuestro personal ve lo necesario para revisar contenido y enviar pedidos, y sus acciones quedan registradas. Los proveedores de pago, correo y reparto reciben solo lo que necesitan.',
        'Comprobaciones automáticas':
          'Nuestros propios servidores buscan abusos, desnudos, estafas e información privada en textos y archivos. Algunos textos se rechazan automáticamente. Un archivo solo se rechaza automáticamente si coincide con contenido retirado o es casi con certeza explícito, y puedes pedir que lo revise una persona.',
        Llamadas:
          'Las llamadas pasan por nuestro servidor, así que nadie conoce la dirección IP del otro. No se graban. Guardamos una imagen fija cuando haces una foto de la llamada o cuando alguien la denuncia.',
        'Anuncios e informes de errores':
          'Los anuncios salen de nuestro servidor, sin rastreadores publicitarios. Los informes de errores contienen datos técnicos y nunca el texto de tus mensajes.',
        'Eliminar tus datos':
          'Elige Eliminar mis datos en Perfil. Tu cuenta se cierra al momento y tus datos personales se borran a los 30 días. Conservamos los pedidos sin tu nombre, las pruebas que la ley nos obliga a guardar, huellas de las imágenes retiradas y, tras una expulsión, un código irreversible de tu correo o teléfono.',
        'Tus derechos':
          'Escríbenos para obtener una copia de tus datos, corregirlos u oponerte a su uso. También puedes reclamar ante tu autoridad de protección de datos.',
      },
    },
    'child-safety': {
      title: 'Protección de menores',
      introduction:
        'Footlight prohíbe toda forma de abuso y explotación sexual infantil, incluidos el engaño con fines sexuales, la sextorsión, la trata y el contenido que sexualice a menores.',
      sections: {
        'Más seguro por diseño':
          'No pueden unirse menores de 13 años. Los fans no pueden escribirse en privado. Las llamadas, los encuentros y las audiciones son solo para adultos. Los mensajes se comprueban en busca de acercamientos a menores e intentos de pasar a otra aplicación, y los archivos se revisan antes de aparecer.',
        'Cómo denunciar':
          'Elige Denunciar en cualquier publicación, mensaje, perfil o llamada y marca el motivo de seguridad infantil, o escribe a la dirección de abajo. No copies ni reenvíes el material. Si un menor está en peligro ahora, llama primero a emergencias.',
        'Qué hacemos':
          'Una denuncia de seguridad infantil es urgente, y procuramos revisarla en una hora. Ocultamos el contenido, conservamos las pruebas aunque se elimine la cuenta y expulsamos a los responsables.',
        'Colaboración con las autoridades':
          'Comunicamos el material confirmado de abuso sexual infantil a la autoridad competente, como el National Center for Missing & Exploited Children, y cumplimos las leyes de protección de menores allí donde operamos.',
      },
    },
    contact: {
      title: 'Contacto',
      introduction: 'Escríbenos sobre tu cuenta, un pedido, tus datos o un problema de seguridad.',
      sections: {
        'Algo dañino':
          'Denúncialo en la aplicación: es la forma más rápida de llegar a nuestro equipo, y la otra persona no sabrá quién fue.',
        'Un pedido':
          'Dinos qué compraste y cuándo. Nunca envíes un número de tarjeta ni un código de acceso. Nunca te los pediremos.',
        'Una decisión con la que no estás de acuerdo':
          'Abre Estado de la cuenta en Perfil y elige Apelar.',
        'Una emergencia':
          'No somos un servicio de emergencias. Si alguien está en peligro, llama al número de emergencias de tu zona.',
      },
    },
  },
};
